import { screen } from '@testing-library/react-native';
import { fillField, press } from './app';

export async function takePhotos(photoCount) {
  for (let position = 1; position <= photoCount; position++) {
    await press('Take photo');
    await screen.findByRole('button', { name: `Photo ${position} of ${position}` });
  }
}

export async function fillDamageStep(photoCount) {
  await press('Damage', 'tab');
  await press('Choose from a list');
  await press('Hood', 'checkbox');
  await press('Done');
  await takePhotos(photoCount);
}

export async function submitCustomerStep() {
  await press('Customer', 'tab');
  await fillField('Customer name', 'Renée Castañeda');
  await press('Submit claim');
}
