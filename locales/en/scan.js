export default {
  hint: 'Point at a code. Nothing opens by itself.',
  torch: 'Torch',
  cameraDenied: {
    title: 'Wary can’t use the camera',
    message:
      'Allow camera access to scan codes. Pictures are read on this phone and never kept. You can still check a photo or paste a link.',
    action: 'Open system settings',
  },
  cameraFailed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. You can still check a photo or paste a link.',
    action: 'Try again',
  },
  photo: {
    button: 'From photo',
    reading: 'Looking for a code in the photo…',
    noCode: 'No code found in that photo. Try a closer, sharper one.',
    unreadable: 'That photo couldn’t be opened. Try another one.',
    severalCodes: '%{codeCount} codes in this photo',
    chooseCode: 'Choose the one to check.',
  },
  paste: {
    button: 'Paste',
    title: 'Check a link or code',
    label: 'Link or code',
    placeholder: 'Paste or type it here',
    submit: 'Check',
  },
  invalidCode: {
    empty: 'There is nothing to check: the code is empty.',
    tooLong: 'That is more than a QR code can hold. The limit is %{maxLength} characters.',
    badBarcode: 'That barcode didn’t read correctly. Try scanning it again.',
  },
};
