import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

/** Returns a random verifier and its S256 challenge, as RFC 7636 defines them. */
export async function createPkcePair() {
  const codeVerifier = randomUUID() + randomUUID();
  const base64Digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const codeChallenge = base64Digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  return { codeVerifier, codeChallenge };
}
