import type { SecurityHeadersOptions } from '@nestjs/common';

export const SECURITY_HEADERS: SecurityHeadersOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web injects its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A chosen photo is previewed and read through a blob: URL.
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: ["'self'", 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // In development the app's origin differs from that of the photos.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
};
