import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;

interface CredentialJson {
  id: string;
  rawId: string;
  type: string;
  response: Record<string, string>;
}

function computeSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

/** A software WebAuthn authenticator with one ES256 credential. Like a synced passkey, its counter stays 0. */
export class TestAuthenticator {
  private readonly credentialId = randomBytes(16);
  private readonly keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(public origin: string) {}

  createCredential(options: { challenge: string; rp: { id: string } }): CredentialJson {
    const authData = Buffer.concat([
      this.createAuthenticatorData(options.rp.id, USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA),
      Buffer.alloc(16), // AAGUID
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      this.encodePublicKey(),
    ]);
    const attestation = new Map<string, string | Uint8Array | Map<string, string>>([
      ['fmt', 'none'],
      ['attStmt', new Map<string, string>()],
      ['authData', new Uint8Array(authData)],
    ]);
    return this.createResponse({
      clientDataJSON: this.createClientData('webauthn.create', options.challenge).toString('base64url'),
      attestationObject: Buffer.from(isoCBOR.encode(attestation)).toString('base64url'),
    });
  }

  createAssertion(options: { challenge: string; rpId: string }): CredentialJson {
    const clientData = this.createClientData('webauthn.get', options.challenge);
    const authenticatorData = this.createAuthenticatorData(options.rpId, USER_PRESENT_AND_VERIFIED);
    const signature = sign(
      'sha256',
      Buffer.concat([authenticatorData, computeSha256(clientData)]),
      this.keyPair.privateKey,
    );
    return this.createResponse({
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: authenticatorData.toString('base64url'),
      signature: signature.toString('base64url'),
    });
  }

  private createResponse(response: Record<string, string>): CredentialJson {
    const id = this.credentialId.toString('base64url');
    return { id, rawId: id, type: 'public-key', response };
  }

  private createClientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  private createAuthenticatorData(relyingPartyId: string, flags: number): Buffer {
    return Buffer.concat([computeSha256(relyingPartyId), Buffer.from([flags]), Buffer.alloc(4)]);
  }

  /** Encodes a COSE_Key (RFC 9053): key type EC2, algorithm ES256, curve P-256 and the point's coordinates. */
  private encodePublicKey(): Uint8Array {
    const { x, y } = this.keyPair.publicKey.export({ format: 'jwk' });
    return isoCBOR.encode(
      new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, new Uint8Array(Buffer.from(x!, 'base64url'))],
        [-3, new Uint8Array(Buffer.from(y!, 'base64url'))],
      ]),
    );
  }
}
