// What no shipped file may hold.

const holdsServiceRoleJwt = (text) =>
  [...text.matchAll(/eyJ[\w-]+\.(eyJ[\w-]+)\.[\w-]+/g)].some(([, claims]) =>
    Buffer.from(claims, 'base64url').includes('service_role'),
  );

const RULES = {
  'a secret key': (text) =>
    /sb_secret_[\w-]{8,}|-----BEGIN [A-Z ]*PRIVATE KEY-----(\s|\\n)*[\w+/]{40}/.test(text) ||
    holdsServiceRoleJwt(text),
  'a call to auth.admin': (text) => /\bauth\s*(\??\.\s*admin\b|\[\s*['"`]admin['"`]\s*\])/.test(text),
  'a reference to a dev table or function': (text) => /['"`\s.]dev_[a-z]+_[a-z]+/.test(text),
};

export const contentProblems = (name, text) =>
  Object.entries(RULES)
    .filter(([, isBroken]) => isBroken(text))
    .map(([finding]) => `${name} holds ${finding}.`);

/** `sources` are the paths, from the project's root, of the files that went into `name`. */
export const sourceProblems = (name, sources) =>
  sources
    .filter((source) => /^\/?(dev|e2e|bench|scripts|supabase\/tests)\//.test(source))
    .map((source) => `${name} includes ${source}.`);
