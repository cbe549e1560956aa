interface SampleChat {
  title: string;
  folder?: 'api' | 'recipes';
  characterName?: string;
  ageHours: number;
  texts: string[];
}

/** Oldest first, because search orders messages as they were stored. */
export const sampleChats: SampleChat[] = [
  {
    title: 'Payments endpoint naming',
    folder: 'api',
    ageHours: 650,
    texts: [
      'Should money paid in have its own endpoint?',
      'One resource is easier to page and audit, so I would treat a deposit as a transfer with its own `type` rather than a separate resource.',
    ],
  },
  {
    title: '番茄炒蛋的做法',
    folder: 'recipes',
    ageHours: 300,
    texts: [
      '番茄炒蛋怎么做才不出水？',
      '先把鸡蛋炒到八成熟盛出，再用**大火**快炒番茄，出锅前才放盐。',
    ],
  },
  {
    title: 'Weeknight dal',
    folder: 'recipes',
    ageHours: 200,
    texts: [
      'A dal in 30 minutes, please.',
      'Simmer **red lentils** with turmeric for 20 minutes, then stir in cumin and garlic fried in ghee.',
    ],
  },
  {
    title: 'Cursor pagination',
    folder: 'api',
    ageHours: 100,
    texts: [
      'Offsets or cursors?',
      'Cursors. An offset skips or repeats rows when the list changes between requests.',
    ],
  },
  {
    title: 'The night of the storm',
    characterName: 'Maren Holt',
    ageHours: 24,
    texts: ['I follow her up the stairs.', 'Mind the third step, it’s loose.'],
  },
  {
    title: 'Three days in Porto',
    ageHours: 2,
    texts: [
      'Is it easy to hire a bike in Porto?',
      'Yes, and the coast path is flat, although most bike hire shops ask for a €50 deposit or a photo ID, so bring one along.',
      'What if it rains on the second day?',
      'Swap the riverside walk for the **Palácio da Bolsa** and a port cellar in Gaia.',
    ],
  },
  {
    title: 'Retry with backoff',
    ageHours: 1,
    texts: [
      'How should a client retry after HTTP 429?',
      'Use exponential backoff with jitter, so clients don’t all retry at once.\n\n```python\ndelay = random.uniform(0, min(60, 2 ** attempt))\n```',
    ],
  },
];
