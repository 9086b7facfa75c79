package main

// Registers s3:// for MEDIA_BUCKET_URL. Only this binary links the large AWS SDK.
import _ "gocloud.dev/blob/s3blob"
