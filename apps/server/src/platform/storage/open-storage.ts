import { join } from 'node:path';
import { OperatorError, type Settings } from '../settings.ts';
import { createDiskStorage } from './disk.ts';
import { createS3Storage } from './s3.ts';
import type { Storage } from './storage.ts';

export function openStorage({ DATA_DIR, S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY, S3_REGION }: Settings): Storage {
  if (!S3_URL) return createDiskStorage(join(DATA_DIR, 'media'));
  if (!S3_ACCESS_KEY || !S3_SECRET_KEY) throw new OperatorError('S3_URL precisa de S3_ACCESS_KEY e S3_SECRET_KEY.');
  return createS3Storage(S3_URL, { accessKeyId: S3_ACCESS_KEY, secretAccessKey: S3_SECRET_KEY, region: S3_REGION });
}
