import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '@car-wash/domain';
import { defineErrorStrings, defineStrings } from '../../i18n';

export const photoStrings = defineStrings(
  'photos',
  {
    takePhoto: 'Take photo',
    choosePhoto: 'From library',
    retake: 'Retake',
    removePhoto: 'Remove photo',
    photo: 'Photo',
    photoPosition: 'Photo {{position}} of {{total}}',
    previousPhoto: 'Previous photo',
    nextPhoto: 'Next photo',
    uploading: 'Uploading',
    waiting: 'Saved',
    uploadFailed: 'Not sent',
    waitingHint: 'Saved on this phone. Photos upload when you have signal.',
    loadFailed: 'This photo didn’t load. Check your signal.',
    cameraBlockedTitle: 'Allow the camera',
    cameraBlockedMessage: 'Camera access is off for Car Wash Staff. Open Settings, turn on Camera, then come back.',
    recovered: 'Your photo was saved',
  },
  {
    takePhoto: 'Tomar foto',
    choosePhoto: 'De la galería',
    retake: 'Repetir',
    removePhoto: 'Quitar foto',
    photo: 'Foto',
    photoPosition: 'Foto {{position}} de {{total}}',
    previousPhoto: 'Foto anterior',
    nextPhoto: 'Foto siguiente',
    uploading: 'Subiendo',
    waiting: 'Guardada',
    uploadFailed: 'No enviada',
    waitingHint: 'Guardado en este teléfono. Las fotos se subirán cuando tengas señal.',
    loadFailed: 'No se pudo cargar esta foto. Revisa tu señal.',
    cameraBlockedTitle: 'Permite la cámara',
    cameraBlockedMessage: 'Car Wash Staff no tiene acceso a la cámara. Abre Ajustes, activa Cámara y vuelve aquí.',
    recovered: 'Tu foto se guardó',
  },
);

defineErrorStrings(
  {
    not_an_image: 'That file isn’t a photo. Take it again.',
    photo_too_large: `That photo is over ${MAX_PHOTO_MEGABYTES} MB. Take it again.`,
    photo_too_many_pixels: `That photo is over ${MAX_PHOTO_MEGAPIXELS} megapixels. Take it again.`,
    storage_full: 'The server is out of storage space. Tell the owner. The file stays on this phone.',
    upload_aborted: 'The upload was interrupted. Try again.',
    url_expired: 'The upload took too long to start. Try again.',
    invalid_signature: 'The server didn’t accept the upload. Try again.',
  },
  {
    not_an_image: 'Ese archivo no es una foto. Tómala de nuevo.',
    photo_too_large: `Esa foto pesa más de ${MAX_PHOTO_MEGABYTES} MB. Tómala de nuevo.`,
    photo_too_many_pixels: `Esa foto tiene más de ${MAX_PHOTO_MEGAPIXELS} megapíxeles. Tómala de nuevo.`,
    storage_full: 'El servidor no tiene espacio. Avisa al dueño. El archivo sigue en este teléfono.',
    upload_aborted: 'La subida se interrumpió. Inténtalo de nuevo.',
    url_expired: 'La subida tardó demasiado en empezar. Inténtalo de nuevo.',
    invalid_signature: 'El servidor no aceptó la subida. Inténtalo de nuevo.',
  },
);
