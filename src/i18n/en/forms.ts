export const forms = {
  forms: {
    discardTitle: 'Discard your changes?',
    discardBody: 'What you entered here has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    addTag: 'Add to {{group}}',
    removeTag: 'Remove {{tag}}',
    suggestion: 'Use {{tag}}',
    fewer: 'Decrease',
    greater: 'Increase',
    outOfTen: '{{score}}/10',
  },
} as const;
