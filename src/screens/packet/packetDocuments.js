import { buildFollowUpSections, buildPacketSections } from '../../domain/packet.js';

/** The texts that the Packet screen shows. `title` also names one in toasts and in the log. */
export const PACKET_DOCUMENTS = {
  packet: { title: 'Packet', subject: 'Freight claim', buildSections: buildPacketSections },
  followUp: {
    title: 'Follow-up',
    subject: 'Freight claim follow-up',
    buildSections: buildFollowUpSections,
  },
};
