def test_apple_file_lists_the_return_and_invite_paths(client, override_settings):
    override_settings(apple_team_id="TEAM123456")

    association = client.get("/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {
            "appIDs": ["TEAM123456.app.remontada"],
            "components": [{"/": "/auth/return"}, {"/": "/join/*"}],
        }
    ]


def test_android_file_lists_the_signing_certificates(client, override_settings):
    override_settings(android_certificate_fingerprints=["AA:BB"])

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.remontada",
        "sha256_cert_fingerprints": ["AA:BB"],
    }
