export type ServerName = 'fake-server' | 'real-server';

/** What Node is given, to run one of the test servers that the backend exports. */
export function nodeArguments(name: ServerName): string[];
