// The page's content security policy forbids the eval that zod would otherwise try. zod reads this once it is loaded.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
