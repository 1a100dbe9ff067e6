// A browser sends the model by itself, since the app's page asks for it.
export const deviceHeaders: Record<string, string> = {};
