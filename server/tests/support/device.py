from tests.support.factories import create_id
from tests.support.images import build_image


class Device:
    """A signed-in client of the application. Its methods are safe to call from several threads."""

    def __init__(self, app, tokens):
        self.app = app
        self.user_id = tokens["userId"]
        self.access_token = tokens["accessToken"]
        self.refresh_token = tokens["refreshToken"]
        self.headers = {"Authorization": f"Bearer {self.access_token}"}

    def request(self, method, path, **options):
        client = self.app.test_client()
        return client.open(path, method=method, headers=self.headers, buffered=True, **options)

    def sign_out(self):
        self.request("POST", "/auth/logout", json={"refreshToken": self.refresh_token})

    def push_for_results(self, *ops):
        response = self.request("POST", "/sync/push", json={"ops": ops})
        assert response.status_code == 200, response.text
        return response.json["results"]

    def push(self, *ops):
        results = self.push_for_results(*ops)
        assert all(result["status"] == "applied" for result in results), results

    def pull(self, since=0):
        response = self.request("GET", f"/sync/pull?since={since}")
        assert response.status_code == 200, response.text
        return response.json

    def pull_only_product(self):
        [product] = self.pull()["products"]
        return product

    def put_image(self, image_key, content):
        return self.request("PUT", f"/media/{image_key}", data=content, content_type="image/jpeg")

    def upload_image(self, content=None):
        image_key = create_id()
        response = self.put_image(image_key, content or build_image())
        assert response.status_code == 204, response.text
        return image_key

    def get_image(self, image_key):
        return self.request("GET", f"/media/{image_key}")

    def contribute_product(self, product, **fields):
        defaults = {"id": create_id(), "language": "de", "includeImage": True}
        body = defaults | {"productId": product["entityId"]} | fields
        return self.request("POST", "/contributions", json=body)
