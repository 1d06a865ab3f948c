import { Controller, Get, Inject } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Public } from '../auth/auth.decorators.js';
import { CONFIGURATION, type Configuration } from '../configuration/configuration.js';

/** Associates the phone apps with this domain, for passkeys and app links. Served outside the `/api` prefix. */
@Controller('.well-known')
@ApiExcludeController()
export class AssociationFilesController {
  constructor(@Inject(CONFIGURATION) private readonly configuration: Configuration) {}

  @Get('apple-app-site-association')
  @Public()
  getAppleAssociation(): object {
    const appIds = this.configuration.IOS_APP_IDS;
    return {
      webcredentials: { apps: appIds },
      applinks: { details: [{ appIDs: appIds, components: [{ '/': '/api/*', exclude: true }, { '/': '/*' }] }] },
    };
  }

  @Get('assetlinks.json')
  @Public()
  getAndroidAssetLinks(): object[] {
    const { ANDROID_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS } = this.configuration;
    if (!ANDROID_PACKAGE_NAME) return [];
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ];
  }
}
