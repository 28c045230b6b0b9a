import helmet from '@fastify/helmet';

/** Security headers for what a browser shows. Nothing loads from another origin. */
export const securePages = (app, directives) =>
  app.register(helmet, {
    // The sign-in window must be able to reach the window that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        'default-src': ["'none'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'font-src': ["'self'"],
        'frame-ancestors': ["'none'"],
        'base-uri': ["'none'"],
        ...directives,
      },
    },
  });
