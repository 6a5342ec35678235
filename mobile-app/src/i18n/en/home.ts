export const home = {
  greeting: 'Hi, {{name}}',
};
