import io

from PIL import Image


def create_image_bytes(size=(40, 30), image_format="JPEG", **save_options):
    output = io.BytesIO()
    Image.new("RGB", size, "steelblue").save(output, image_format, **save_options)
    return output.getvalue()


def upload_photo(client, content=None, path="/photos", **fields):
    file = (io.BytesIO(content or create_image_bytes()), "photo.jpg")
    return client.post(path, data={"file": file, **fields})
