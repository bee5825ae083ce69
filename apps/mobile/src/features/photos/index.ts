export * from './photo-field';
export * from './photo-gallery';
export * from './photo-thumbnail';
export * from './photo-viewer';
export * from './use-camera-permission';
export * from './use-photo-capture';
