import { z } from 'zod';

import { AppError } from '@/errors/app-error';
import { MIME_TYPES } from '@/formats/mime-types';

const PACKAGE_CONTENT_TYPES = [MIME_TYPES.smxd, MIME_TYPES.smxv];
/** Tells `ftp:` and `mailto:` from a host with a port, such as `example.com:8443`. */
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))/i;
/** Spaces, zero-width characters and the brackets or quotes in which mail and chat apps wrap an address. */
const WRAPPING_PATTERN = /^[\s\u200b-\u200f<"“]+|[\s\u200b-\u200f>"”]+$/g;

const addressSchema = z.url().refine((address) => !/^\w+:\/\/[^/]*\s/.test(address));

function assertSecure(url: URL): void {
  if (url.protocol !== 'https:')
    throw new AppError('insecureAddress', `scheme is ${url.protocol}, expected https:`);
  if (url.username || url.password) {
    throw new AppError('addressHasCredentials', `the address on ${url.host} has a user name or a password`);
  }
}

/** Returns the https address that the user means by `text`, without its fragment. */
export function normalizeAddress(text: string): string {
  const trimmed = text.replace(WRAPPING_PATTERN, '');
  const address = SCHEME_PATTERN.test(trimmed) ? trimmed : `https://${trimmed.replace(/^\/\//, '')}`;
  if (!addressSchema.safeParse(address).success) {
    throw new AppError('invalidAddress', `address ${JSON.stringify(text)} is not a URL`);
  }
  const url = new URL(address);
  assertSecure(url);
  url.hash = '';
  return url.href;
}

/** Resolves a redirect or a linked variant, and refuses a result on another origin than `baseAddress`. */
export function resolveOnOrigin(reference: string, baseAddress: string): string {
  const url = new URL(reference, baseAddress);
  assertSecure(url);
  if (url.origin !== new URL(baseAddress).origin) {
    throw new AppError('foreignRedirect', `${baseAddress} leads to ${url.origin}`, {
      host: url.host,
      address: url.href,
    });
  }
  return url.href;
}

export function hasPackageExtension(address: string): boolean {
  return /\.smx[dv]$/i.test(new URL(address).pathname);
}

export function isPackageContentType(contentType: string | null): boolean {
  return PACKAGE_CONTENT_TYPES.includes((contentType ?? '').split(';')[0].trim().toLowerCase());
}

/** Returns the last part of the path as readable text, or the host if there is no path. */
export function getFileName(address: string): string {
  const { pathname, host } = new URL(address);
  const encodedName = pathname.split('/').filter(Boolean).at(-1) ?? host;
  // Unlike decodeURIComponent, URLSearchParams does not throw on a stray percent sign.
  return (
    new URLSearchParams(`name=${encodedName.replace(/[+&]/g, encodeURIComponent)}`).get('name') ?? encodedName
  );
}
