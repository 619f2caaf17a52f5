export { FileThumbnail } from './FileThumbnail';
export { PhotoSheet } from './PhotoSheet';
export { StoredPicture } from './StoredPicture';
export { UploadProgress } from './UploadProgress';
export { useDocumentChooser } from './useDocumentChooser';
export { useFileUri } from './useFileUri';
export { useUploadState } from './useUploadState';
