// react-native-web lacks TextInput's setSelection method, and its ref is the DOM element.
Object.assign(HTMLInputElement.prototype, {
  setSelection: HTMLInputElement.prototype.setSelectionRange,
});
