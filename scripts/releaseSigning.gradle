// Signs Android releases with the upload key that the environment names. Debug builds need none.
def settingNames = [
    "ANDROID_KEYSTORE_FILE", "ANDROID_KEYSTORE_PASSWORD", "ANDROID_KEY_ALIAS", "ANDROID_KEY_PASSWORD",
]
def missingNames = settingNames.findAll { !System.getenv(it) }

android {
    signingConfigs {
        release {
            if (missingNames.isEmpty()) {
                storeFile = file(System.getenv("ANDROID_KEYSTORE_FILE"))
                storePassword = System.getenv("ANDROID_KEYSTORE_PASSWORD")
                keyAlias = System.getenv("ANDROID_KEY_ALIAS")
                keyPassword = System.getenv("ANDROID_KEY_PASSWORD")
            }
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}

def releaseTaskPaths = ["packageRelease", "signReleaseBundle"].collect { "${project.path}:${it}".toString() }
gradle.taskGraph.whenReady { graph ->
    if (!missingNames.isEmpty() && releaseTaskPaths.any { graph.hasTask(it) }) {
        throw new GradleException("Set ${missingNames.join(', ')} to build a release.")
    }
}
