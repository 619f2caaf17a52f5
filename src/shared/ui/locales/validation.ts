const en = {
  required: 'Fill this in.',
  invalid: 'This is not valid.',
  notAnEmail: 'Enter an address such as name@example.com.',
  notANumber: 'Enter a number, such as 12.5.',
  ambiguous:
    'This could mean two things. Type {{whole}} for a whole number, or {{decimal}} for decimals.',
  tooShort: 'Use at least {{limit, number}} characters.',
  tooLong: 'Use at most {{limit, number}} characters.',
  atLeast: 'Enter {{limit, number}} or more.',
  moreThan: 'Enter more than {{limit, number}}.',
  atMost: 'Enter {{limit, number}} or less.',
};

const fr: typeof en = {
  required: 'Remplissez ce champ.',
  invalid: 'Cette valeur n’est pas valide.',
  notAnEmail: 'Saisissez une adresse comme nom@exemple.fr.',
  notANumber: 'Saisissez un nombre, par exemple 12,5.',
  ambiguous:
    'Ce nombre est ambigu. Saisissez {{whole}} pour un entier, ou {{decimal}} pour des décimales.',
  tooShort: 'Utilisez au moins {{limit, number}} caractères.',
  tooLong: 'Utilisez au plus {{limit, number}} caractères.',
  atLeast: 'Saisissez {{limit, number}} ou plus.',
  moreThan: 'Saisissez plus de {{limit, number}}.',
  atMost: 'Saisissez {{limit, number}} ou moins.',
};

export const validationStrings = { en, fr };
