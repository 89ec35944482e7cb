export const impersonal = {
  searchText_config: 'SQLite’s settings for the index of words.',
  searchText_idx: 'SQLite’s directory of that index, with at most the start of a word for each page.',
};
