"""An encrypted answer is a random nonce, then the AES-GCM ciphertext of its space-padded JSON."""

from math import ceil
from secrets import token_bytes

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from pydantic_core import from_json, to_json

from convoca.models.polls import Poll, StoredAnswer
from convoca.polls.ballot_keys import BallotKeyMissingError
from convoca.polls.kinds.registry import get_kind_definition

NONCE_SIZE_BYTES = 12
# Upper bounds of the JSON around an answer's option ids and texts.
ANSWER_OVERHEAD_BYTES = 96
OPTION_OVERHEAD_BYTES = 36
MAX_BYTES_PER_CHARACTER = 4


def get_padded_size(poll: Poll) -> int:
    """Return a size that holds any of the poll's answers, so that all ciphertexts are as long."""
    options_size = sum(len(option_id) + OPTION_OVERHEAD_BYTES for option_id in poll.option_ids)
    comment_count = max(1, len(poll.options))
    comment_size = get_kind_definition(poll.kind).max_comment_length * MAX_BYTES_PER_CHARACTER
    return ANSWER_OVERHEAD_BYTES + options_size + comment_count * comment_size


class BallotCipher:
    def __init__(self, poll: Poll, key: bytes) -> None:
        self.poll_id = poll.id
        self.padded_size = get_padded_size(poll)
        self.aes_gcm = AESGCM(key)

    def encrypt_answer(self, answer: StoredAnswer) -> bytes:
        plaintext = to_json(answer)
        # Only a text of mostly control characters, which JSON escapes, needs a second block.
        size = self.padded_size * ceil(len(plaintext) / self.padded_size)
        nonce = token_bytes(NONCE_SIZE_BYTES)
        return nonce + self.aes_gcm.encrypt(nonce, plaintext.ljust(size), None)

    def decrypt_answer(self, encrypted_answer: bytes) -> StoredAnswer:
        nonce, ciphertext = encrypted_answer[:NONCE_SIZE_BYTES], encrypted_answer[NONCE_SIZE_BYTES:]
        try:
            answer: StoredAnswer = from_json(self.aes_gcm.decrypt(nonce, ciphertext, None))
        except InvalidTag as error:
            raise BallotKeyMissingError(self.poll_id) from error
        return answer
