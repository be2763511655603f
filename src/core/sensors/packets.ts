import type { SensorProfile } from './profiles';

export interface RevolutionData {
  /** Cumulative revolutions: uint32 for a wheel, uint16 for a crank. */
  count: number;
  /** Sensor clock at the last revolution, uint16. */
  eventTicks: number;
  ticksPerSecond: number;
}

export interface Packet {
  hr?: number;
  powerW?: number;
  wheel?: RevolutionData;
  crank?: RevolutionData;
}

/** Little-endian reader. A read past the end yields zero bytes and makes `isTruncated` true. */
class PacketReader {
  private offset = 0;

  constructor(private readonly bytes: readonly number[]) {}

  get isTruncated(): boolean {
    return this.offset > this.bytes.length;
  }

  skipBytes(byteCount: number): void {
    this.offset += byteCount;
  }

  readUint8(): number {
    return this.bytes[this.offset++] ?? 0;
  }

  readUint16(): number {
    return this.readUint8() + this.readUint8() * 0x100;
  }

  readUint32(): number {
    return this.readUint16() + this.readUint16() * 0x10000;
  }

  readInt16(): number {
    const unsigned = this.readUint16();
    return unsigned < 0x8000 ? unsigned : unsigned - 0x10000;
  }
}

const hasBit = (flags: number, bitIndex: number) => (flags & (1 << bitIndex)) !== 0;

function readWheelData(reader: PacketReader, ticksPerSecond: number): RevolutionData {
  return { count: reader.readUint32(), eventTicks: reader.readUint16(), ticksPerSecond };
}

function readCrankData(reader: PacketReader): RevolutionData {
  return { count: reader.readUint16(), eventTicks: reader.readUint16(), ticksPerSecond: 1024 };
}

function readHeartRatePacket(reader: PacketReader): Packet {
  const flags = reader.readUint8();
  const hr = hasBit(flags, 0) ? reader.readUint16() : reader.readUint8();
  if (hasBit(flags, 3)) reader.skipBytes(2); // Energy expended
  if (hasBit(flags, 4)) reader.skipBytes(2); // At least one RR interval
  const supportsContactDetection = hasBit(flags, 2);
  const hasSkinContact = hasBit(flags, 1);
  return supportsContactDetection && !hasSkinContact ? {} : { hr };
}

function readSpeedCadencePacket(reader: PacketReader): Packet {
  const flags = reader.readUint8();
  const packet: Packet = {};
  if (hasBit(flags, 0)) packet.wheel = readWheelData(reader, 1024);
  if (hasBit(flags, 1)) packet.crank = readCrankData(reader);
  return packet;
}

function readPowerPacket(reader: PacketReader): Packet {
  const flags = reader.readUint16();
  const packet: Packet = { powerW: reader.readInt16() };
  if (hasBit(flags, 0)) reader.skipBytes(1); // Pedal power balance
  if (hasBit(flags, 2)) reader.skipBytes(2); // Accumulated torque
  if (hasBit(flags, 4)) packet.wheel = readWheelData(reader, 2048);
  if (hasBit(flags, 5)) packet.crank = readCrankData(reader);
  if (hasBit(flags, 6)) reader.skipBytes(4); // Extreme force magnitudes
  if (hasBit(flags, 7)) reader.skipBytes(4); // Extreme torque magnitudes
  if (hasBit(flags, 8)) reader.skipBytes(3); // Extreme angles
  if (hasBit(flags, 9)) reader.skipBytes(2); // Top dead spot angle
  if (hasBit(flags, 10)) reader.skipBytes(2); // Bottom dead spot angle
  if (hasBit(flags, 11)) reader.skipBytes(2); // Accumulated energy
  return packet;
}

const PACKET_READERS = {
  heartRate: readHeartRatePacket,
  speedCadence: readSpeedCadencePacket,
  power: readPowerPacket,
};

/** Returns null if `bytes` is shorter than its flags require. */
export function parsePacket(profile: SensorProfile, bytes: readonly number[]): Packet | null {
  const reader = new PacketReader(bytes);
  const packet = PACKET_READERS[profile](reader);
  return reader.isTruncated ? null : packet;
}

/** Returns null for an empty packet or a reserved value (above 100). */
export function parseBatteryPercent([percent]: readonly number[]): number | null {
  return percent !== undefined && percent <= 100 ? percent : null;
}
