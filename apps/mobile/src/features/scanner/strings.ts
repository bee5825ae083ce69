import { defineStrings } from '../../i18n';

export const scannerStrings = defineStrings(
  'scanner',
  {
    turnTorchOn: 'Turn the light on',
    turnTorchOff: 'Turn the light off',
    permissionTitle: 'Scanning needs the camera',
    permissionAskable: 'The camera is used only to read the label.',
    permissionBlocked: 'Open Settings and turn on Camera for this app.',
    allowCamera: 'Allow camera',
    cameraFailedTitle: 'The camera didn’t start',
    cameraFailedMessage: 'Close other apps that use it, then try again.',
  },
  {
    turnTorchOn: 'Encender la luz',
    turnTorchOff: 'Apagar la luz',
    permissionTitle: 'Para escanear se necesita la cámara',
    permissionAskable: 'La cámara solo se usa para leer la etiqueta.',
    permissionBlocked: 'Abre Ajustes y activa Cámara para esta app.',
    allowCamera: 'Permitir cámara',
    cameraFailedTitle: 'La cámara no se inició',
    cameraFailedMessage: 'Cierra otras apps que la usen e inténtalo de nuevo.',
  },
);
