#!/usr/bin/env bash
# Compiles and tests the Kotlin files that have no Android import. Needs kotlinc and java on PATH.
set -euo pipefail
cd "$(dirname "$0")/../../.."

app_directory=android/app/src/main/java/app/lullbeat
shared_directory=android/shared/src/main/java/app/lullbeat/shared
wear_directory=android/wear/src/main/java/app/lullbeat/wear
source_paths=(
  "$app_directory"/{surface/CommandQueue,surface/StoredSnapshot,widget/Beat}.kt
  "$shared_directory"/{DoubleTapFilter,SnapshotPrediction,SurfaceCommand,SurfaceSnapshot}.kt
  "$wear_directory"/{heart/Measurement,remote/RemoteState,remote/VolumeControl}.kt
  scripts/native/android/tests/*.kt
)

# The compiler's distribution includes these libraries.
kotlinc_path=$(command -v kotlinc) || { echo "kotlinc is not on PATH" >&2; exit 1; }
kotlin_directory=$(dirname "$(realpath "$kotlinc_path")")/..
classpath=$(
  find "$kotlin_directory" \
    -name kotlin-stdlib.jar -o -name kotlin-test.jar -o -name kotlinx-coroutines-core-jvm.jar |
    paste -s -d : -
)

output_path=build/kotlin-tests.jar
mkdir -p build
kotlinc -classpath "$classpath" -d "$output_path" "${source_paths[@]}"
java -classpath "$output_path:$classpath" RunTestsKt
