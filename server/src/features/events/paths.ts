// A date's addresses on the website.

export const eventPath = (id: string): string => `/e/${id}`;
export const bookingPath = (id: string): string => `${eventPath(id)}/book`;
export const calendarPath = (id: string): string => `${eventPath(id)}/calendar.ics`;
