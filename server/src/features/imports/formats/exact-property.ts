/** The property under which our own pages give what JobPosting has no words for. */
export const exactProperty = 'coulisses:listing';
