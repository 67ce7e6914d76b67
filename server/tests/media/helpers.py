from io import BytesIO

import av
from PIL import Image

from tests.helpers import get_runtime, read_json
from tests.media.samples import build_image, build_pdf, build_video


def post_file(client, user, purpose, content, file_name="upload"):
    return client.post(
        "/media",
        params={"purpose": purpose},
        files={"file": (file_name, content)},
        headers=user.headers,
    )


def upload_photo(client, user, purpose, **image_options):
    return read_json(post_file(client, user, purpose, build_image(**image_options), "photo.jpg"))


def upload_video(client, user, purpose, **video_options):
    return read_json(post_file(client, user, purpose, build_video(**video_options), "video.mp4"))


def upload_pdf(client, user, purpose):
    return read_json(post_file(client, user, purpose, build_pdf(), "document.pdf"))


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).content))


def download_video(client, view):
    return av.open(BytesIO(client.get(view["url"]).content))


def list_stored_files(client):
    media_directory = get_runtime(client).settings.media_directory
    return [path for path in media_directory.rglob("*") if path.is_file()]
