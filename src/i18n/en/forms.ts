export const forms = {
  forms: {
    discardTitle: 'Discard your changes?',
    discardBody: 'What you entered here has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    deleteBody: 'You will have a moment to undo this.',
    addTag: 'Add to {{group}}',
    removeTag: 'Remove {{tag}}',
    suggestion: 'Use {{tag}}',
    fewer: 'Decrease',
    greater: 'Increase',
    sliderValue: '{{value}} of {{max}}',
    outOfTen: '{{score}}/10',
  },
} as const;
