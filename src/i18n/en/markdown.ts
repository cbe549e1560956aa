export const markdown = {
  citation: 'Source {{number}}',
  code: { copy: 'Copy code', plainText: 'text' },
  image: 'Image',
  task: { checked: 'Done', unchecked: 'Not done' },
  link: {
    webTitle: 'Open this link?',
    emailTitle: 'Write an email?',
    open: 'Open',
    failed: 'No app on this phone can open this link',
  },
};
