import re
from typing import BinaryIO

from convoca.files.zip_entries import read_entry_names

EXECUTABLE_EXTENSION = re.compile(
    r"\.(aab|apk|apks|app|appimage|appx|bash|bat|cmd|com|command|cpl|deb|desktop|dex|dll|dmg|dylib"
    r"|elf|exe|hta|ipa|jar|js|jse|lnk|mjs|msi|msix|msp|php|pif|pkg|ps1|psm1|py|pyw|rb|reg|rpm|run"
    r"|scr|sh|so|vbe|vbs|wsf|xapk|zsh)$",
    re.IGNORECASE,
)
BINARY_SIGNATURES = (
    b"\x7fELF",
    # Mach-O: 32-bit and 64-bit in both byte orders, then universal binaries and Java classes.
    b"\xfe\xed\xfa\xce",
    b"\xce\xfa\xed\xfe",
    b"\xfe\xed\xfa\xcf",
    b"\xcf\xfa\xed\xfe",
    b"\xca\xfe\xba\xbe",
    b"\xca\xfe\xba\xbf",
    b"dex\n03",
)
SCRIPT_START = re.compile(rb"(\xef\xbb\xbf)?\s*(#!\s*/|<\?php|@echo off)", re.IGNORECASE)
PE_OFFSET_FIELD = slice(0x3C, 0x40)
HEADER_SIZE = 256
ANDROID_ENTRY_NAMES = {b"AndroidManifest.xml", b"classes.dex"}


def is_windows_executable(content: BinaryIO, header: bytes) -> bool:
    # "MZ" alone is not enough: a CSV file can start with those letters.
    if not header.startswith(b"MZ"):
        return False
    content.seek(int.from_bytes(header[PE_OFFSET_FIELD], "little"))
    return content.read(4) == b"PE\0\0"


def is_application_archive(content: BinaryIO, header: bytes) -> bool:
    if not header.startswith(b"PK"):
        return False
    has_java_class = has_jar_manifest = False
    for name in read_entry_names(content):
        if name in ANDROID_ENTRY_NAMES:
            return True
        has_java_class |= name.endswith(b".class")
        has_jar_manifest |= name == b"META-INF/MANIFEST.MF"
    return has_java_class and has_jar_manifest


def has_executable_extension(name: str) -> bool:
    return EXECUTABLE_EXTENSION.search(name) is not None


def has_executable_content(content: BinaryIO) -> bool:
    content.seek(0)
    header = content.read(HEADER_SIZE)
    return (
        header.startswith(BINARY_SIGNATURES)
        or SCRIPT_START.match(header) is not None
        or is_windows_executable(content, header)
        or is_application_archive(content, header)
    )
