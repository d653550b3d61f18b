# Sourced by .ci/run. Starts SeaweedFS on loopback until the shell exits, and exports the
# TEST_PHOTO_S3_* variables that enable the S3 tests.

s3_directory=$(mktemp -d)
weed=$(command -v weed) || {
  micromamba create --yes --quiet --prefix "$s3_directory/env" --channel conda-forge seaweedfs
  weed=$s3_directory/env/bin/weed
}

# SeaweedFS also listens on each port plus 10000. Both ranges are below the ephemeral ports.
s3_port=$((12000 + RANDOM % 1000 * 4))
export TEST_PHOTO_S3_ENDPOINT=http://127.0.0.1:$s3_port TEST_PHOTO_S3_BUCKET=hereabouts
export TEST_PHOTO_S3_ACCESS_KEY_ID=hereabouts
TEST_PHOTO_S3_SECRET_ACCESS_KEY=$(python3 -c 'import secrets; print(secrets.token_hex())')
export TEST_PHOTO_S3_SECRET_ACCESS_KEY

mkdir "$s3_directory/data"
AWS_ACCESS_KEY_ID=$TEST_PHOTO_S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$TEST_PHOTO_S3_SECRET_ACCESS_KEY \
  "$weed" server -dir="$s3_directory/data" -ip=127.0.0.1 -s3 -s3.port=$s3_port -s3.port.iceberg=0 \
  -master.port=$((s3_port + 1)) -volume.port=$((s3_port + 2)) -filer.port=$((s3_port + 3)) \
  -master.peers=none -master.telemetry=false -master.volumeSizeLimitMB=64 -volume.max=32 \
  -volume.minFreeSpace=100MiB -filer.localSocket="$s3_directory/filer.sock" \
  -s3.localSocket="$s3_directory/s3.sock" >"$s3_directory/log" 2>&1 &
s3_pid=$!
trap 'kill -KILL $s3_pid; wait $s3_pid 2>/dev/null || true; rm -rf "$s3_directory"' EXIT

# Creates the bucket once the server answers.
curl --fail --silent --retry 120 --retry-delay 1 --retry-all-errors --noproxy '*' --output /dev/null \
  --aws-sigv4 aws:amz:us-east-1:s3 --header 'x-amz-content-sha256: UNSIGNED-PAYLOAD' \
  --user "$TEST_PHOTO_S3_ACCESS_KEY_ID:$TEST_PHOTO_S3_SECRET_ACCESS_KEY" \
  --request PUT "$TEST_PHOTO_S3_ENDPOINT/$TEST_PHOTO_S3_BUCKET" || {
  tail -n 30 "$s3_directory/log"
  echo "SeaweedFS did not start at $TEST_PHOTO_S3_ENDPOINT." >&2
  exit 1
}
