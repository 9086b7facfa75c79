package media_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/media"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

const week = 7 * 24 * time.Hour

func createPNG(t *testing.T) []byte {
	t.Helper()
	var file bytes.Buffer
	expect.NoError(t, png.Encode(&file, image.NewGray(image.Rect(0, 0, 800, 600))))
	return file.Bytes()
}

// breakStorage puts a file where the bucket's directory was, and returns the function that undoes it.
func breakStorage(t *testing.T, server *apitest.Server) (restoreStorage func()) {
	t.Helper()
	movedDirectory := server.MediaDirectory + "-moved"
	expect.NoError(t, os.Rename(server.MediaDirectory, movedDirectory))
	expect.NoError(t, os.WriteFile(server.MediaDirectory, nil, 0o600))
	t.Cleanup(func() { _ = os.RemoveAll(movedDirectory) })
	return func() {
		expect.NoError(t, os.Remove(server.MediaDirectory))
		expect.NoError(t, os.Rename(movedDirectory, server.MediaDirectory))
	}
}

func TestUploadIsServedAsJPEGInBothSizes(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateFreeUser()

	photo := apitest.Decode[contract.Media](user.UploadFile(uuid.New(), createPNG(t)))

	for query, expectedWidth := range map[string]int{"": 800, "?size=thumbnail": 400} {
		header, format, err := image.DecodeConfig(bytes.NewReader(user.Get(photo.URL + query).Body))
		expect.NoError(t, err)
		expect.Equal(t, "jpeg", format)
		expect.Equal(t, expectedWidth, header.Width)
	}
}

func TestRepeatedUploadKeepsOnePhoto(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()

	user.UploadFile(user.UploadPhoto(), createPNG(t)).ExpectStatus(http.StatusOK)

	expect.Equal(t, 2, server.CountPhotoFiles())
}

func TestFileLimitIs10MB(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateFreeUser()
	paddedFile := make([]byte, 10<<20+1)
	copy(paddedFile, createPNG(t))

	user.UploadFile(uuid.New(), paddedFile[:10<<20]).ExpectStatus(http.StatusOK)
	user.UploadFile(uuid.New(), paddedFile).ExpectStatus(http.StatusRequestEntityTooLarge)
}

func TestUserCanUpload1000PhotosADay(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()
	server.Exec(
		"INSERT INTO media SELECT gen_random_uuid(), $1, $2 FROM generate_series(1, 999)",
		user.ID,
		server.Clock.Now(),
	)

	user.UploadFile(uuid.New(), createPNG(t)).ExpectStatus(http.StatusOK)
	user.UploadFile(uuid.New(), createPNG(t)).ExpectStatus(http.StatusTooManyRequests)

	server.Clock.Advance(24 * time.Hour)
	user.UploadFile(uuid.New(), createPNG(t)).ExpectStatus(http.StatusOK)
}

func TestFormWithoutAFileIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateFreeUser()

	response := user.SendBytes(
		http.MethodPost,
		"/media?id="+uuid.NewString(),
		"multipart/form-data; boundary=x",
		[]byte("--x--\r\n"),
	)

	response.ExpectFieldError("file")
}

func TestPrivateCatchPhotoIsServedOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	owner := server.CreateProUser()
	id := owner.UploadPhoto()
	server.InsertCatchWithPhoto(owner, id, false)

	owner.Get(media.FormatURL(id)).ExpectStatus(http.StatusOK)
	server.CreateProUser().Get(media.FormatURL(id)).ExpectStatus(http.StatusNotFound)
	server.Guest().Get(media.FormatURL(id)).ExpectStatus(http.StatusNotFound)
}

func TestSharedCatchPhotoIsPublic(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	owner := server.CreateProUser()
	id := owner.UploadPhoto()

	server.InsertCatchWithPhoto(owner, id, true)

	server.Guest().Get(media.FormatURL(id)).ExpectStatus(http.StatusOK)
}

func TestUploadFailsWhileStorageIsDownAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user, id := server.CreateFreeUser(), uuid.New()
	restoreStorage := breakStorage(t, server)

	user.UploadFile(id, createPNG(t)).ExpectStatus(http.StatusServiceUnavailable)
	user.Put("/me/avatar", contract.AvatarInput{MediaID: &id}).ExpectStatus(http.StatusNotFound)

	restoreStorage()
	user.UploadFile(id, createPNG(t)).ExpectStatus(http.StatusOK)
}

func TestDownloadReportsThatStorageIsDown(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()
	id := user.UploadPhoto()

	breakStorage(t, server)

	user.Get(media.FormatURL(id)).ExpectStatus(http.StatusServiceUnavailable)
}

func TestPhotosOfAnAccountDeletedDuringAnOutageAreRemovedLater(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()
	user.UploadPhoto()
	restoreStorage := breakStorage(t, server)

	user.Delete("/me").ExpectStatus(http.StatusNoContent)
	restoreStorage()

	expect.WaitUntil(t, "the files are removed", func() bool { return server.CountPhotoFiles() == 0 })
}

func TestPurgeRemovesAPhotoUnusedForAWeek(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.CreateFreeUser().UploadPhoto()

	server.Clock.Advance(week - time.Second)
	expect.NoError(t, server.Media.PurgePhotos(t.Context(), media.PurgeArgs{}))
	expect.Equal(t, 2, server.CountPhotoFiles())

	server.Clock.Advance(time.Second)
	expect.NoError(t, server.Media.PurgePhotos(t.Context(), media.PurgeArgs{}))
	expect.Equal(t, 0, server.CountPhotoFiles())
}

func TestPurgeKeepsAvatarsAndCatchPhotos(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateProUser()
	server.InsertCatchWithPhoto(user, user.UploadPhoto(), false)
	user.Put("/me/avatar", contract.AvatarInput{MediaID: new(user.UploadPhoto())}).ExpectStatus(http.StatusOK)
	server.Clock.Advance(week)

	expect.NoError(t, server.Media.PurgePhotos(t.Context(), media.PurgeArgs{}))

	expect.Equal(t, 4, server.CountPhotoFiles())
}
