import type { Readable } from 'node:stream';
import {
  GetObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { FILE_URL_LIFETIME_MS, Refusal, SECOND } from '@online-classes/contract';
import { create as contentDisposition } from 'content-disposition';
import type { FileStore } from '../src/core/fileStore';

interface S3Settings {
  bucket: string;
  region: string;
  /** For any store but Amazon's own. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const expiresIn = FILE_URL_LIFETIME_MS / SECOND;
const OPAQUE = 'application/octet-stream';

/** Runs once the SDK's own retries are spent. */
function nameTheFault(cause: unknown): never {
  const status = cause instanceof S3ServiceException ? cause.$metadata.httpStatusCode : undefined;
  if (status && status < 500) throw cause;
  throw new Refusal(status === 507 ? 'storage_full' : 'storage_unavailable', { cause });
}

/** Devices send and fetch bytes straight to and from the bucket. It rejects if the bucket cannot be used. */
export async function s3Store({
  bucket: Bucket,
  region,
  endpoint,
  ...credentials
}: S3Settings): Promise<FileStore> {
  const client = new S3({
    region,
    endpoint,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Otherwise the SDK signs an empty body's checksum into each upload URL, and stores refuse the real body.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // By default the SDK waits for ever.
    requestHandler: { connectionTimeout: 5 * SECOND, socketTimeout: 120 * SECOND },
  });
  await client.headBucket({ Bucket });
  client.middlewareStack.add((next) => (call) => next(call).catch(nameTheFault), { step: 'initialize' });
  const { origin } = new URL(await getSignedUrl(client, new GetObjectCommand({ Bucket, Key: 'any' })));

  const sizeOf = (Key: string) =>
    client.headObject({ Bucket, Key }).then(
      ({ ContentLength }) => ContentLength,
      (error: unknown) => {
        if (error instanceof S3ServiceException && error.$metadata.httpStatusCode === 404) return undefined;
        throw error;
      },
    );

  return {
    origin,
    sizeOf,

    async uploadTarget(Key, size, now) {
      const put = new PutObjectCommand({ Bucket, Key, ContentLength: size, ContentType: OPAQUE });
      const signableHeaders = new Set(['content-length', 'content-type']);
      const url = await getSignedUrl(client, put, { expiresIn, signingDate: new Date(now), signableHeaders });
      return { url, headers: { 'content-type': OPAQUE } };
    },

    downloadUrl(Key, { name, type }, now) {
      const get = new GetObjectCommand({
        Bucket,
        Key,
        ResponseContentType: type,
        ResponseContentDisposition: contentDisposition(name),
        ResponseCacheControl: `private, max-age=${expiresIn}`,
      });
      return getSignedUrl(client, get, { expiresIn, signingDate: new Date(now) });
    },

    async read(Key, range) {
      const { Body } = await client.getObject({
        Bucket,
        Key,
        Range: range && `bytes=${range.start}-${range.end}`,
      });
      return Body as Readable;
    },

    async write(Key, Body) {
      await new Upload({ client, params: { Bucket, Key, Body, ContentType: OPAQUE } }).done();
    },

    async move(from, to) {
      if ((await sizeOf(from)) === undefined) return false;
      await client.copyObject({ Bucket, Key: to, CopySource: `${Bucket}/${from}` });
      await client.deleteObject({ Bucket, Key: from });
      return true;
    },

    // A folder holds a handful of keys, and deleting many at once needs a checksum that some stores lack.
    async removeFolder(folder) {
      for await (const { Contents = [] } of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${folder}/` },
      ))
        for (const { Key } of Contents) await client.deleteObject({ Bucket, Key });
    },
  };
}
