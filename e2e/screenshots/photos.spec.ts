import { defineScreenshots } from '../support/screenshot-test';

const incidentForm = { route: '/incidents/new', member: 'ana', hasVariants: false };

async function takePhotos(phone, label = 'Take photo') {
  for (const position of [1, 2]) {
    await phone.press(label);
    await phone.getControl(new RegExp(`${position} (of|de) ${position}`)).waitFor();
  }
}

async function stallUploads(phone) {
  await phone.page.evaluate(() => {
    window.previewDevice.files.uploadFile = ({ onProgress }) => new Promise(() => onProgress(0.6));
  });
  await takePhotos(phone);
}

async function refuseUploads(phone) {
  await phone.page.evaluate(() => {
    window.previewDevice.files.uploadFile = async () => ({ status: 507, body: '{"code":"storage_full"}' });
  });
  await takePhotos(phone);
}

async function openViewer(phone) {
  await takePhotos(phone);
  await phone.press('Photo 1 of 2');
}

async function zoomViewer(phone) {
  await openViewer(phone);
  await phone.page.waitForTimeout(500);
  await phone.page.mouse.dblclick(195, 400, { delay: 40 });
}

defineScreenshots('photos', [
  { ...incidentForm, name: 'uploading', act: stallUploads, height: 1000 },
  {
    ...incidentForm,
    name: 'offline',
    state: 'offline',
    act: (phone) => takePhotos(phone),
    height: 1000,
    hasDark: true,
  },
  {
    ...incidentForm,
    name: 'offline-spanish',
    state: 'offline',
    language: 'es',
    act: (phone) => takePhotos(phone, 'Tomar foto'),
  },
  { ...incidentForm, name: 'storage-full', act: refuseUploads, height: 1000 },
  { ...incidentForm, name: 'viewer', state: 'offline', act: openViewer },
  { ...incidentForm, name: 'viewer-zoomed', state: 'offline', act: zoomViewer },
  {
    ...incidentForm,
    name: 'camera-blocked',
    settings: { cameraPermission: 'blocked' },
    act: (phone) => phone.press('Take photo'),
  },
]);
