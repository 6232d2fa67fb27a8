import { readdirSync } from 'node:fs';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
});

// Jest loads the whole app anew for each test file, so the journeys share this one. Pick one with `-t booking.tsx`.
describe.each(readdirSync(`${__dirname}/journeys`))('%s', (file) => {
  require(`./journeys/${file}`);
});
