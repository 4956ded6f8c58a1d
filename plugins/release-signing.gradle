// Without these variables, a release build fails. Debug builds do not need them.
def keystorePath = System.getenv('ANDROID_KEYSTORE_FILE')

android {
    signingConfigs {
        release {
            storeFile = keystorePath ? file(keystorePath) : null
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS')
            // A PKCS12 keystore has one password.
            keyPassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}
