export const signIn = {
  tagline: 'Who owns it, what’s late, what was decided.',
  workspace: 'Workspace',
  workspacePlaceholder: 'yourcompany.com',
  email: 'Email',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  submit: 'Sign in',
  signOut: 'Sign out',
  blockedTitle: 'Mobile access is not enabled for this workspace',
  blockedHint: 'An admin can turn it on in the web console. Sign in again once they have.',
} as const;
