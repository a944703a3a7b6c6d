import * as z from 'zod';

// The Content-Security-Policy forbids eval, for which zod would otherwise probe.
z.config({ jitless: true });
