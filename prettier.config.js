module.exports = {
  printWidth: 100,
  singleQuote: true,
  bracketSameLine: true,
  plugins: ['prettier-plugin-tailwindcss'],
  tailwindFunctions: ['clsx'],
};
