# Neither job has ever run. See docs/releasing.md.
name: Phone builds

on:
  workflow_dispatch:
    inputs:
      server_url:
        description: The server's https address
        required: true
        default: https://tarazu.example

permissions:
  contents: read

env:
  SERVER_URL: ${{ inputs.server_url }}

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v6
      - uses: actions/setup-node@v6
        with: { node-version: 20, package-manager-cache: false }
      - uses: actions/setup-java@v5
        with: { distribution: temurin, java-version: 17 }
      - uses: gradle/actions/setup-gradle@v5
        with: { gradle-version: 9.3.1 }
      - run: npm run setup
      - run: echo "SERVER_URL=$SERVER_URL" > packages/app/.env
      - run: gradle assembleRelease -Punsigned -PreactNativeArchitectures=armeabi-v7a,arm64-v8a
        working-directory: packages/app/android
      - uses: actions/upload-artifact@v6
        with:
          name: android-unsigned
          if-no-files-found: error
          path: |
            packages/app/android/app/build/outputs/apk/release/*.apk
            packages/app/android/app/build/outputs/logs/manifest-merger-release-report.txt
      - name: Every 64-bit library fits 16 KB pages
        working-directory: packages/app/android/app/build/outputs/apk/release
        run: |
          unzip -q app-release-unsigned.apk 'lib/arm64-v8a/*'
          readelf --program-headers --wide lib/arm64-v8a/*.so |
            awk '/^File:/ { file = $2 } $1 == "LOAD" && $NF ~ /^0x[12]000$/ { print file; failed = 1 } END { exit failed }'

  ios:
    strategy:
      fail-fast: false
      matrix:
        include:
          - { runner: macos-26, xcode: '26.6' }
          - { runner: xcode-27, xcode: '27.2' }
    runs-on: ${{ matrix.runner }}
    env:
      DEVELOPER_DIR: /Applications/Xcode_${{ matrix.xcode }}.app/Contents/Developer
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v6
      - uses: actions/setup-node@v6
        with: { node-version: 20, package-manager-cache: false }
      - run: npm run setup
      - run: echo "SERVER_URL=$SERVER_URL" > packages/app/.env
      - name: Build for the simulator
        working-directory: packages/app/ios
        run: |
          bundle install
          bundle exec pod install
          xcodebuild -workspace Tarazu.xcworkspace -scheme Tarazu -configuration Release -derivedDataPath DerivedData \
            -destination 'generic/platform=iOS Simulator' ARCHS=arm64 CODE_SIGNING_ALLOWED=NO
          tar -czf Tarazu.app.tar.gz -C DerivedData/Build/Products/Release-iphonesimulator Tarazu.app
      - uses: actions/upload-artifact@v6
        with:
          name: ios-simulator-xcode-${{ matrix.xcode }}
          path: packages/app/ios/Tarazu.app.tar.gz
          if-no-files-found: error
