import compress from '@fastify/compress';
import { FAULT_REPORT_PATH, Refusal, system } from '@online-classes/contract';
import type { FastifyInstance } from 'fastify';
import type { Runtime } from './context';
import type { Feature } from './feature';
import { minuteCounter } from './http/limits';
import { ownRows, route } from './route';

/** A native crash lists every thread and library. It holds both before and after decompressing. */
const MAX_REPORT_BYTES = 1024 * 1024;
const REPORTS_PER_ADDRESS = 60;

/** A phone's native code reports by itself, where our JavaScript cannot scrub it. So all devices report to us. */
function receiveReports(http: FastifyInstance, { services }: Runtime) {
  const count = minuteCounter();
  http.addHook('onRequest', ({ ip }, _, done) => {
    if (!services.monitor) throw new Refusal('no_such_endpoint');
    if (count(ip) > REPORTS_PER_ADDRESS) throw new Refusal('too_many_requests');
    done();
  });
  http.register(compress, { requestEncodings: ['gzip'] }).after(() => {
    http.post<{ Body: Buffer | undefined }>(
      FAULT_REPORT_PATH,
      { bodyLimit: MAX_REPORT_BYTES },
      ({ body = Buffer.alloc(0) }) => {
        services.monitor?.passOn(body);
        return {};
      },
    );
  });
}

export const monitoringFeature: Feature = {
  routes: [
    route(system.monitoring, {
      authorize: ownRows,
      handle: ({ services: { monitor } }, { id }) => ({
        monitoring: monitor && { pseudonym: monitor.pseudonymOf(id) },
      }),
    }),
  ],
  rawRoutes: [receiveReports],
};
