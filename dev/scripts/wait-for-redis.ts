/** Exits once REDIS_URL accepts a connection, so that Celery starts without a stream of errors. */
import { connect } from "node:net";

const RETRY_INTERVAL_MS = 2000;
const { hostname, port } = new URL(process.env.REDIS_URL ?? "redis://localhost:6379");
const redisPort = Number(port || 6379);

function waitForRedis(isFirstAttempt: boolean): void {
  const socket = connect(redisPort, hostname, () => socket.end());
  socket.on("error", () => {
    if (isFirstAttempt) {
      console.log(
        `Background jobs are waiting: cannot connect to Redis at ${hostname}:${redisPort}. Start it, or set REDIS_URL.`,
      );
    }
    setTimeout(() => waitForRedis(false), RETRY_INTERVAL_MS);
  });
}

waitForRedis(true);
