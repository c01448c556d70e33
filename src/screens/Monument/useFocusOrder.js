import { createRef, useState } from 'react';

/**
 * Returns the `TextInput` props for each of `fields`, by field name, so that the keyboard's Next
 * key moves the focus through them in order. The last field has a Done key.
 */
export function useFocusOrder(fields) {
  const [propsByField] = useState(() => {
    const inputRefs = fields.map(() => createRef());
    return Object.fromEntries(
      fields.map((field, index) => [
        field,
        { ref: inputRefs[index], ...createSubmitProps(inputRefs[index + 1]) },
      ]),
    );
  });
  return propsByField;
}

function createSubmitProps(nextInputRef) {
  if (nextInputRef === undefined) return { returnKeyType: 'done' };
  return {
    returnKeyType: 'next',
    // The default also blurs the input, which closes the keyboard between two fields.
    submitBehavior: 'submit',
    onSubmitEditing: () => nextInputRef.current.focus(),
  };
}
