const password = 'lintel-demo';

export const DEMO_LOGINS = {
  owner: {
    label: 'Continue as Nora Lindqvist',
    caption: 'Demo studio owner',
    email: 'nora@fieldstone.example',
    password,
  },
  member: {
    label: 'Continue as Tomás Ferreira',
    caption: 'Demo studio member',
    email: 'tomas@fieldstone.example',
    password,
  },
};
