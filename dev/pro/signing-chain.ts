import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

export type SigningChain = Awaited<ReturnType<typeof createSigningChain>>;

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const YEAR_MS = 365 * 86_400_000;
const AUTHORITY = new BasicConstraintsExtension(true);

/** Apple's library looks for these two marks. Their value is an ASN.1 null. */
const mark = (id: string) => new Extension(id, false, Uint8Array.of(5, 0));
const INTERMEDIATE_MARK = mark('1.2.840.113635.100.6.2.1');
const LEAF_MARK = mark('1.2.840.113635.100.6.11.1');

/** A throw-away certificate chain, shaped like the one with which the App Store signs. */
export async function createSigningChain() {
  const root = await issue('root', [AUTHORITY]);
  const intermediate = await issue('intermediate', [AUTHORITY, INTERMEDIATE_MARK], root);
  const leaf = await issue('leaf', [LEAF_MARK], intermediate);
  const x5c = [leaf.base64, intermediate.base64, root.base64];
  return {
    rootBase64: root.base64,
    sign: (payload: object) =>
      new SignJWT(payload as JWTPayload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}

async function issue(
  name: string,
  extensions: Extension[],
  issuer?: { subject: string; privateKey: CryptoKey },
) {
  const subject = `CN=Stand-in store ${name}`;
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, false, ['sign']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date(Date.now() - YEAR_MS),
    notAfter: new Date(Date.now() + YEAR_MS),
    signingAlgorithm: ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { subject, privateKey, base64: certificate.toString('base64') };
}
