import type { UploadTarget } from '@online-classes/contract';
import type { ComponentType } from 'react';

/** What the app takes from the device in order to pick, move and show files. */
export interface FileCapabilities {
  pickers: Pickers;
  photos: Photos;
  transfers: Transfers;
  VideoView: ComponentType<VideoViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  /** Fetches the PDF view's code, where it comes apart, so that it is there when the network is not. */
  preloadPdfView?: () => Promise<unknown>;
}

/** Bytes on this device. Only adapters look at `blob`. */
export interface Bytes {
  uri: string;
  blob?: unknown;
}

export interface LocalFile extends Bytes {
  name: string;
  /** The device's guess, which may be wrong or empty. */
  type: string;
  size: number;
}

/** Bytes that outlive the app. */
export interface FileShelf {
  set: (key: string, bytes: Bytes) => Promise<void>;
  get: (key: string) => Promise<Bytes | undefined>;
  remove: (key: string) => Promise<void>;
  keys: () => Promise<string[]>;
  /** Removes the copies that picking, showing and sharing leave elsewhere on a phone. */
  clearTemporary?: () => Promise<void>;
}

export type DocumentType = 'pdf' | 'video' | 'docx' | 'xlsx' | 'csv' | 'text';

/** Each gives no files when the user cancels. */
export interface Pickers {
  /** `tap_again` is a browser's answer when the permission prompt outlasted the tap. */
  camera: () => Promise<LocalFile[] | 'denied' | 'tap_again'>;
  gallery: (limit: number) => Promise<LocalFile[]>;
  documents: (types: DocumentType[], limit: number) => Promise<LocalFile[]>;
  /** Null on a device where files cannot be pasted. It returns the way to stop listening. */
  onPaste: ((listener: (files: LocalFile[]) => void) => () => void) | null;
}

export interface PixelSize {
  width: number;
  height: number;
}

export interface Photos {
  /** Reads only the header. Undefined for a format that just the server can read; it rejects what is no picture. */
  measure: (photo: LocalFile) => Promise<PixelSize | undefined>;
  /** `quality` runs to 100. On Android the camera's tags go along, and the server strips them. */
  toJpeg: (photo: LocalFile, size: PixelSize, quality: number) => Promise<Bytes & { size: number }>;
}

export interface TransferWatch {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}

/** A transfer rejects only when no whole answer came. */
export interface Transfers {
  upload: (target: UploadTarget, bytes: Bytes, watch: TransferWatch) => Promise<{ status: number }>;
  download: (
    from: { url: string; headers: Record<string, string> },
    watch: TransferWatch,
  ) => Promise<{ status: number; bytes: Bytes }>;
  /** A file's last bytes, as text in which only ASCII can be relied on. */
  readTail: (file: LocalFile, length: number) => Promise<string>;
  /** Hands a download to the user's own folders, or to another app. Cancelling is no failure. */
  handOver: (bytes: Bytes, as: { name: string; type: string }, how: 'save' | 'share') => Promise<void>;
  /** Has a browser ask before it reloads or closes the app. It returns the way to stop asking. */
  askBeforeClosing?: () => () => void;
}

/** It brings the platform's own controls for playing, seeking and full screen. Times are in seconds. */
export interface VideoViewProps {
  /** A new object is loaded afresh. */
  source: { uri: string; startAt: number; playing: boolean };
  label: string;
  speed: number;
  onProgress: (position: number) => void;
  onPlayingChange: (playing: boolean) => void;
  /** It has run out of video to show, and is waiting for more. */
  onStall: () => void;
  onEnd: () => void;
  onError: () => void;
}

export interface PdfViewProps {
  uri: string;
  label: string;
  /** The page to turn to, counted from 1. A new object turns to it again. */
  turnTo: { page: number };
  /** 1 fits the page to the view. */
  zoom: number;
  onPage: (page: number, pages: number) => void;
  /** The reader has come to a page that may have to be fetched. A view that downloads it all first never says so. */
  onNeedsPage: (page: number) => void;
  onError: (cause: 'password' | 'other') => void;
}
