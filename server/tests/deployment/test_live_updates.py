"""Sockets connect to gunicorn while the test process makes the changes, so events cross Redis."""

from contextlib import ExitStack

import pytest

from tests.support import backends, sockets
from tests.support.concurrency import wait_until
from tests.support.factories import build_product

CHANNEL = f"cartlight-socketio{backends.REDIS_URL.path}"
# Socket.IO packets, as they appear in WebSocket frames.
DISCONNECT_PACKET = "41"
CHANGED_EVENT = '42["changed"]'
INVALID_TOKEN_ERROR = '44{"message":"invalid_token"}'
ACCOUNT_DELETED_ERROR = '44{"message":"account_deleted"}'
SIGN_OUT_PACKETS = [CHANGED_EVENT, DISCONNECT_PACKET]


@pytest.fixture
def open_socket(server):
    def open_socket(auth):
        socket = sockets.open_socket(server.base_url, auth)
        cleanup.callback(socket.shutdown)
        return socket

    with ExitStack() as cleanup:
        yield open_socket


@pytest.fixture
def connect_device(open_socket, redis):
    # The first socket of a process starts its subscription, which notifies the connected ones.
    open_socket(auth={})
    wait_until(lambda: redis.pubsub_channels(CHANNEL))

    def connect_device(device, **extra_auth):
        socket = open_socket({"token": device.access_token, **extra_auth})
        assert socket.recv().startswith(sockets.CONNECT_PACKET)
        return socket

    return connect_device


def test_push_notifies_every_device_of_the_user(connect_device, create_device, device):
    device_sockets = [connect_device(create_device()) for _ in range(2)]

    device.push(build_product())

    assert [socket.recv() for socket in device_sockets] == [CHANGED_EVENT, CHANGED_EVENT]


def test_push_does_not_notify_another_user(connect_device, device, other_user_device):
    socket = connect_device(device)

    other_user_device.push(build_product())
    device.sign_out()

    assert [socket.recv(), socket.recv()] == SIGN_OUT_PACKETS


def test_socket_cannot_choose_the_room_of_another_user(connect_device, device, other_user_device):
    other_user_id = other_user_device.user_id
    socket = connect_device(device, userId=other_user_id, room=f"user:{other_user_id}")

    other_user_device.push(build_product())
    device.sign_out()

    assert [socket.recv(), socket.recv()] == SIGN_OUT_PACKETS


def test_connection_of_a_signed_out_device_is_refused(open_socket, device):
    device.sign_out()

    assert open_socket({"token": device.access_token}).recv() == INVALID_TOKEN_ERROR


def test_connection_of_a_deleted_user_reports_the_deletion(open_socket, device):
    device.request("DELETE", "/account")

    assert open_socket({"token": device.access_token}).recv() == ACCOUNT_DELETED_ERROR


@pytest.mark.parametrize("auth", [{}, {"token": "invalid"}, {"token": 1}, {"token": "\ud800"}])
def test_connection_without_a_valid_token_is_refused(open_socket, auth):
    assert open_socket(auth).recv() == INVALID_TOKEN_ERROR


def test_sign_out_disconnects_only_that_device(connect_device, create_device, device):
    other_device = create_device()
    socket, other_socket = connect_device(device), connect_device(other_device)

    device.sign_out()
    other_device.push(build_product())
    other_device.push(build_product())

    assert [socket.recv(), socket.recv()] == SIGN_OUT_PACKETS
    assert [other_socket.recv(), other_socket.recv()] == [CHANGED_EVENT, CHANGED_EVENT]


def test_account_deletion_disconnects_other_devices(connect_device, create_device, device):
    socket = connect_device(create_device())

    device.request("DELETE", "/account")

    assert [socket.recv(), socket.recv()] == SIGN_OUT_PACKETS


def test_change_during_a_redis_outage_is_announced_afterwards(
    connect_device, device, redis, redis_proxy
):
    socket = connect_device(device)

    with redis_proxy.simulate_outage():
        wait_until(lambda: not redis.pubsub_channels(CHANNEL))
        device.push(build_product())

    assert socket.recv() == CHANGED_EVENT


def test_events_resume_after_a_redis_outage(connect_device, device, redis, redis_proxy):
    socket = connect_device(device)
    with redis_proxy.simulate_outage():
        wait_until(lambda: not redis.pubsub_channels(CHANNEL))
    socket.recv()  # The event that follows the new subscription.

    device.sign_out()

    assert [socket.recv(), socket.recv()] == SIGN_OUT_PACKETS
