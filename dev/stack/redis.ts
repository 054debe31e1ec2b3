import { createClient } from '@redis/client';

export function getRedisUrl(): URL {
  return new URL(process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0');
}

export async function checkRedis(redisUrl: URL): Promise<void> {
  const client = createClient({ url: redisUrl.href, socket: { reconnectStrategy: false } });
  try {
    await client.connect();
    await client.ping();
    await client.close();
  } catch (error) {
    throw new Error(`Cannot connect to Redis at ${redisUrl.host} (REDIS_URL): ${error}`);
  }
}
