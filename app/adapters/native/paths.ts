// Pickers and views speak in `file://` URIs, and the file system library in plain paths.

export const pathOf = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOf = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;
