import { screen } from '@testing-library/react-native';
import { backend, createDevice, launchApp, server, signIn } from '../support/app';

test('an account with no membership is told to ask for access, and no screen opens', async () => {
  const user = await backend.createTestUser(server);
  launchApp(createDevice());

  await signIn(user.email);

  expect(await screen.findByText('Ask your employer for access')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a PIN')).toBeNull();
  expect(screen.queryByLabelText('Home')).toBeNull();
});
