import * as z from 'zod';

// Browsers lack nothing, but the content security policy forbids the code that zod would compile.
z.config({ jitless: true });
