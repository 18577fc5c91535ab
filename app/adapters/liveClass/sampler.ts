import { SECOND, SLOTS } from '@online-classes/contract';
import type { Sample } from './qualityLadder';

type Stat = Partial<RTCInboundRtpStreamStats & RTCIceCandidatePairStats> & { id: string };

const TEACHERS_VOICE = String(SLOTS.indexOf('microphone'));
const SOUND_PER_PACKET_MS = 20;

/** Turns a connection's running totals into what happened since the last look. */
export function createSampler() {
  const earlier = new Map<string, Stat>();
  let lookedAt = performance.now();
  let quickestMs = Infinity;

  return (report: RTCStatsReport, teacherIsHeard: boolean) => {
    const sample: Sample = {
      ms: performance.now() - lookedAt,
      packets: 0,
      lost: 0,
      bytes: 0,
      queuedMs: 0,
      soundLateMs: 0,
    };
    lookedAt += sample.ms;
    report.forEach((stat: Stat) => {
      const growth = (
        total: 'packetsReceived' | 'packetsLost' | 'bytesReceived' | 'responsesReceived' | 'timestamp',
      ) => (stat[total] ?? 0) - ((earlier.get(stat.id) ?? stat)[total] ?? 0);

      if (stat.type === 'inbound-rtp') {
        const [packets, lost] = [growth('packetsReceived'), growth('packetsLost')];
        sample.packets += packets;
        sample.lost += lost;
        sample.bytes += growth('bytesReceived');
        if (teacherIsHeard && stat.mid === TEACHERS_VOICE)
          sample.soundLateMs = growth('timestamp') - (packets + lost) * SOUND_PER_PACKET_MS;
      } else if (stat.type === 'candidate-pair' && stat.nominated && growth('responsesReceived') > 0) {
        const roundTripMs = (stat.currentRoundTripTime ?? 0) * SECOND;
        quickestMs = Math.min(quickestMs, roundTripMs);
        sample.queuedMs = roundTripMs - quickestMs;
      }
      earlier.set(stat.id, stat);
    });
    return sample;
  };
}
