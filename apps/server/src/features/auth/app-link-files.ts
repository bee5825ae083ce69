import type { FastifyInstance } from 'fastify';
import type { ServerServices } from '../../dependencies';

/** Serves the files with which iOS and Android verify that invite links may open the app. */
export function registerAppLinkFiles(app: FastifyInstance, { config }: ServerServices): void {
  app.get('/.well-known/apple-app-site-association', (_request, reply) => {
    const { applicationId, appleTeamId } = config.appIdentity ?? {};
    if (!applicationId || !appleTeamId) return reply.callNotFound();
    return {
      applinks: { details: [{ appIDs: [`${appleTeamId}.${applicationId}`], components: [{ '/': '/invite' }] }] },
    };
  });

  app.get('/.well-known/assetlinks.json', (_request, reply) => {
    const { applicationId, androidCertificateFingerprint } = config.appIdentity ?? {};
    if (!applicationId || !androidCertificateFingerprint) return reply.callNotFound();
    const target = {
      namespace: 'android_app',
      package_name: applicationId,
      sha256_cert_fingerprints: [androidCertificateFingerprint],
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
