export const workInput = { title: 'The Seagull', year: 2025, role: 'Lighting design' };

export const careerInput = { title: 'Head of lighting', employer: 'Théâtre des Berges', startYear: 2019 };
